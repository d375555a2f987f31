import { lazy } from '../../lazy';

export default lazy('PlanScreen');
