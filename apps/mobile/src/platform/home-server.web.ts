/** The web app talks only to the server that served it. */
export const homeServer = { url: window.location.origin, isFixed: true };
