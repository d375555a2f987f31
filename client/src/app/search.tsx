export { LazySearch as default } from '../lazy';
