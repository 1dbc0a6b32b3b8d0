export const map = {
  unnamedPoint: '{{categoryName}}, {{street}}',
};
