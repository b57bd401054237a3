export const legal = {
  titles: {Terms: 'Terms', DataStatement: 'Data statement', Credits: 'Data credits'},
};
