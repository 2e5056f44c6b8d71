import { exportWeb, install } from './project.mjs';

install();
process.exit(exportWeb('dist') ? 0 : 1);
