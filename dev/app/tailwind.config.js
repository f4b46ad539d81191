module.exports = { ...require('../../tailwind.config'), darkMode: 'class' };
