export { LICENCES } from '../platform/licences';
