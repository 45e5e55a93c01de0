export { PlanSheet as default } from '../../features/subscription/PlanSheet';
