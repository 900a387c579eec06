// What the web build gets for react-native-screens, which the navigators can do without. With it a
// covered screen loses its size, and a list whose rows have no height draws them all.
module.exports = null;
