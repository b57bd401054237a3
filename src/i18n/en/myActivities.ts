export const myActivities = {};
