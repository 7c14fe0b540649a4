export const importsScreens = {};
export const importsSheets = {};
