import { useNavigation } from '@react-navigation/native';
import { useServices } from '../../ServicesContext';
import type { LogOutcome } from '../../store/loggingStore';

/** What follows every way of logging: a haptic, or the Paywall. */
export function useLogFeedback(): (outcome: LogOutcome) => LogOutcome {
  const { playLogHaptic } = useServices();
  const navigation = useNavigation();
  return (outcome) => {
    if (outcome === 'logged') playLogHaptic();
    if (outcome === 'blocked') navigation.navigate('Paywall');
    return outcome;
  };
}
