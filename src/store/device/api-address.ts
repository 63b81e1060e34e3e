/** The server's address without a final slash. Empty on the web, where calls are relative. */
export const API_ADDRESS: string = import.meta.env.VITE_API_URL ?? '';
