export { ParentPinGate } from './components/ParentPinGate';
export { useParentLock } from './hooks/useParentLock';
export { ParentPinScreen } from './screens/ParentPinScreen';
export { ParentPinSetupScreen, RequiredPinSetupScreen } from './screens/ParentPinSetupScreen';
