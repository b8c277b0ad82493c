import rootConfig from '../../tailwind.config';

export default { ...rootConfig, content: ['../../src/**/*.{ts,tsx}'] };
