export { useKeepAwake } from '../platform/keepAwake';
