import pino from "pino";

// Database and HTTP errors carry their queries and bodies, which must stay out of logs.
const bareError = ({ name, message, code, stack }) => ({ name, message, code, stack });

export const logger = pino({ serializers: { err: bareError } });
