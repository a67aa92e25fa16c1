import { z } from 'zod';

z.config({
  // The page's content security policy forbids compiling code.
  jitless: true,
  customError(issue) {
    const unit = issue.origin === 'string' ? ' characters' : '';
    if (issue.code === 'too_big') return `Use at most ${issue.maximum}${unit}.`;
    if (issue.code === 'too_small') return `Use at least ${issue.minimum}${unit}.`;
    return undefined;
  },
});
