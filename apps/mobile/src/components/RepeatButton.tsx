import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import type { IconName } from './Icon';
import { RoundButton } from './RoundButton';

const REPEAT_EVERY_MS = 120;

interface RepeatButtonProps {
  label: string;
  icon: IconName;
  onStep: () => void;
}

/** Steps once for a tap, and keeps stepping while it is held. */
export function RepeatButton({ label, icon, onStep }: RepeatButtonProps): ReactNode {
  const [isHeld, setHeld] = useState(false);
  const step = useEffectEvent(onStep);

  useEffect(() => {
    if (!isHeld) return;
    step();
    const timer = setInterval(step, REPEAT_EVERY_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  return (
    <RoundButton
      label={label}
      icon={icon}
      size={56}
      onPress={onStep}
      onLongPress={() => setHeld(true)}
      onPressOut={() => setHeld(false)}
    />
  );
}
