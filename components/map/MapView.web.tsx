export { default } from './SvgRouteMap';
