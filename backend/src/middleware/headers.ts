import cors from 'cors';
import type { RequestHandler } from 'express';
import helmet from 'helmet';

/** Replies hold names and URLs hold the group code, so neither may be cached or passed on. */
export const PRIVACY_HEADERS = { 'Cache-Control': 'no-store', 'Referrer-Policy': 'no-referrer' };

export const setPrivacyHeaders: RequestHandler = (_request, response, next) => {
  response.set(PRIVACY_HEADERS);
  next();
};

export const setSecurityHeaders: RequestHandler = helmet({
  contentSecurityPolicy: {
    directives: {
      connectSrc: ["'self'", 'blob:'],
      fontSrc: ["'self'", 'data:'],
      // react-native-web injects its styles at run time.
      styleSrc: ["'self'", "'unsafe-inline'"],
      // It would break every script and font over plain HTTP on a LAN.
      upgradeInsecureRequests: null,
    },
  },
});

/** Any origin may call the API: it has no cookie or other ambient credential to abuse. */
export const allowCrossOrigin: RequestHandler = cors({
  methods: ['GET', 'PUT', 'DELETE'],
  exposedHeaders: ['Retry-After'],
  maxAge: 7200,
});
