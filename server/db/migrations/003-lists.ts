export const lists: string[] = [];
