// The page is served by the same server that answers the API.
export const API_URL = window.location.origin;
