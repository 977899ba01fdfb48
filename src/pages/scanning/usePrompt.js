import { useCallback, useState } from 'react';

import { throwIfCancelled } from '../../tasks';

/**
 * Lets a task wait for the user. `ask(question, signal)` resolves to the argument of
 * `prompt.answer`, and rejects when `signal` aborts. `prompt` is `null` while nothing waits.
 */
export const usePrompt = () => {
  const [prompt, setPrompt] = useState(null);

  const ask = useCallback(async (question, signal) => {
    throwIfCancelled(signal);
    const answer = await new Promise(resolve => {
      signal.addEventListener('abort', resolve);
      setPrompt({ question, answer: resolve });
    });
    setPrompt(null);
    throwIfCancelled(signal);
    return answer;
  }, []);

  return { prompt, ask };
};
