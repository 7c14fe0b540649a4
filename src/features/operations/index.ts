export const operationsScreens = {};
export const operationsSheets = {};
