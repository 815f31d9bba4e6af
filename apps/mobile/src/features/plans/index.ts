export { usePlanSync } from './hooks/usePlanSync';
export { PlansScreen } from './screens/PlansScreen';
