export const builtInServerUrl = window.location.origin;
