import express, { type ErrorRequestHandler, Router } from 'express';
import { HttpError } from '../httpError';

/** The parser's own messages quote the body. */
const replaceParserError: ErrorRequestHandler = (
  error: { status: number },
  _request,
  _response,
  next,
) => {
  if (error.status === 413) next(new HttpError(413, 'The body is larger than 32 KB.'));
  else next(new HttpError(400, 'The body is not a valid JSON object.'));
};

export const readJsonBody: Router = Router().use(
  express.json({ limit: '32kb' }),
  replaceParserError,
);
