export const carpool = {};
