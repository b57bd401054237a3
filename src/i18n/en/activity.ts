export const activity = {meeting: {directionsFailed: 'No maps app could be opened.'}};
