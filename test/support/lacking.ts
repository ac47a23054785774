/** Matches a portion that has these fields and no figure for that nutrient. */
export const lacking = (nutrient, fields = {}) => ({
  asymmetricMatch: (portion) =>
    !(nutrient in portion) && expect.objectContaining(fields).asymmetricMatch(portion),
});
