import pino from 'pino';

// PostgreSQL's data exceptions (class 22) and JSON's syntax errors quote the value at fault.
const quotesItsInput = ({ name, code }) => name === 'SyntaxError' || /^22\w{3}$/.test(code);

/** Only these fields: a database error's others quote the row that it was about. */
function describeError(error) {
  const { name, code, message, stack } = error;
  return {
    name,
    code,
    message: quotesItsInput(error) ? '(withheld)' : message,
    stack: stack?.replace(message, ''),
  };
}

export const createLog = (level, destination) =>
  pino({ level, serializers: { err: describeError } }, destination);
