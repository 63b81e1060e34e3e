import { saved } from '../saved';

/** Shows the server that this phone has signed in before, so that no stranger's tries bar it. */
export const phoneToken = saved<string>('phone-token');
