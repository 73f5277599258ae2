const { beforeEach } = require('@jest/globals');
const { configure } = require('@testing-library/react-native');
const { View } = require('react-native');

// The screens follow a real database and a real queue, so their updates come when they come, outside any act().
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

// Nothing is laid out in these tests, so a list is told that it is 640 high and that its cells are 100.
View.prototype.measureLayout = function measureLayout(_parent, report) {
  report(0, 0, 360, 'index' in this.props ? 100 : 640);
};

configure({ asyncUtilTimeout: 30_000 });
