import { rateLimit } from 'express-rate-limit';
import { ApiError } from './errors.js';

// For one account. Thirty daily habits make about 110,000 records in ten years.
export const MAX_RECORDS = 2_000_000;
export const MAX_PHOTOS = 20_000;
export const MAX_INSTALLATIONS = 200;

const perMinute = (limit, options) =>
  rateLimit({
    windowMs: 60_000,
    limit,
    standardHeaders: true,
    legacyHeaders: false,
    handler: (req, res, next) =>
      next(new ApiError(429, 'rate_limited', 'Too many requests. Try again in a minute.')),
    ...options,
  });

export const limitEachAddress = (limit) => perMinute(limit);

export const limitEachUser = (limit) => perMinute(limit, { keyGenerator: (req) => req.userId });
