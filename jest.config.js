export { default } from './mobile/jest.config.js';
