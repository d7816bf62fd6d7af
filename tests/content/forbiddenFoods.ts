/** Foods that are unsafe raw, or that the recipes exclude as a precaution. */
export const FORBIDDEN_FOOD_PATTERN =
  /\b(beans?|soybeans?|lentils?|chickpeas?|cassava|bamboo|apricot kernels?|bitter almonds?|elderberr\w+|rhubarb|potato\w*|flour|morels?|shiitake|enoki|taro|star fruit|hijiki|kelp|kombu|eggplants?|aubergines?|yams?|fiddleheads?|lupini|ackee|cassia|buckwheat (greens|sprouts)|garlic oil)\b/gi;
