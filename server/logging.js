import pino from 'pino';
import pinoHttp from 'pino-http';

// Only named fields are logged. Headers hold tokens, and an error's other fields can hold users' text.
const serializers = {
  req: (req) => ({ method: req.method, path: req.originalUrl.split('?')[0] }),
  res: (res) => ({ status: res.statusCode }),
  err: (error) => ({ code: error.code, stack: error.stack }),
};

export const createLogger = (level, destination) => pino({ level, serializers }, destination);

export const logRequests = (logger) =>
  pinoHttp({
    logger,
    serializers,
    wrapSerializers: false,
    customLogLevel: (req, res) => (res.statusCode >= 500 ? 'error' : 'info'),
  });
