import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { type ReactNode, useEffect, useState } from 'react';

import { Span } from '@/components/Text';
import { formatDuration } from '@/i18n/formatters';

/** A running timer, for use inside `Text`. */
export function ElapsedTime({ since }: { since: string }): ReactNode {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  return (
    <Span style={{ fontVariant: ['tabular-nums'] }}>
      {formatDuration(Math.max(0, differenceInSeconds(now, since)))}
    </Span>
  );
}
