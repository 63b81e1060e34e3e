// All that the server's start-up is handed of the sandbox.
export { sandboxClock } from './clock';
export { remoteControl } from './control';
export { listenSandbox } from './listen';
export { simulateNetwork } from './network';
export { runSandbox } from './run';
export { approveBusiness, playSample } from './sample/play-sample';
export { sampleEnach } from './sample-enach';
export { sandboxSettings } from './settings';
export { testRoutes } from './test-routes';
