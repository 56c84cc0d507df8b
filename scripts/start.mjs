// One dev server feeds both the browser and a phone's development build.
import { mustSucceed } from './commands.mjs';
import './install-packages.mjs';

mustSucceed(['expo start --web', ...process.argv.slice(2)].join(' '), {
    APP_VARIANT: 'development',
});
