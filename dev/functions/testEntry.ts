import { createFunctions } from '@/functions';

import { consoleSmsSender } from './consoleSmsSender';

export default createFunctions({ smsSender: consoleSmsSender });
