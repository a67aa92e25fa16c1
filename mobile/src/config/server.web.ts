/** The web build is served by the backend that it talks to. */
export const SERVER_URL = window.location.origin;
