const { beforeEach } = require('@jest/globals');
const { configure } = require('@testing-library/react-native');

// The screens follow a real database and a real queue, so their updates come when they come, outside any act().
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

configure({ asyncUtilTimeout: 30_000 });
