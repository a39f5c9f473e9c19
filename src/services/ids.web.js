// Browsers offer randomUUID only over HTTPS and on localhost, and a development
// server on the home network is neither. This works everywhere.
export { v4 as newId } from 'uuid';
