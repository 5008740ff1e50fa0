export const rosterImportSettingsShape = {};
