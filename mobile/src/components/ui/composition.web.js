import { useEffect, useEffectEvent } from 'react';

export const isComposing = (inputEvent) => inputEvent.isComposing;

/** A browser sends no change after the last composing one, only `compositionend`. */
export function useCompositionEnd(inputRef, onEnd) {
  const finish = useEffectEvent(onEnd);

  useEffect(() => {
    const input = inputRef.current;
    const listener = () => finish(input.value);
    input.addEventListener('compositionend', listener);
    return () => input.removeEventListener('compositionend', listener);
  }, [inputRef]);
}
