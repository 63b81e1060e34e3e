export const REQUIRED_PATHS = [];
