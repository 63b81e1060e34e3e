export const APP_NAME = 'UPI Autopay';
export const BRAND_COLOUR = '#14233F';
export const GROUND_COLOUR = '#F2F4F7';
