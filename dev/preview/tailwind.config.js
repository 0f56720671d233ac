// NativeWind runs the Tailwind CLI in the working directory; without this file it emits no styles.
module.exports = require('../../tailwind.config');
