/** "As reported by" marks a source that was read in a copy or a report, not in the original. */
export const SOURCES = {
  allergens: 'FDA, press release on the FASTER Act, 2025, as reported by PR Newswire',
  apricotKernels:
    'European Food Safety Authority, on apricot kernels, as reported by Food Safety News',
  b12Algae:
    'Journal of Nutritional Science and Vitaminology, 2002, and American Journal of Clinical Nutrition, 1991, on vitamin B12 in algae',
  b12Facts:
    'NIH Office of Dietary Supplements, “Vitamin B12 QuickFacts”, as reported by a copy on Issuu',
  b12Vegans: 'Dietetics, Gibbs and Cappuccio, 2024, on plant-based diets',
  beans: 'FDA, “Bad Bug Book”, as reported by Ohio State University',
  botulism: 'CDC, on botulism from carrot juice, and Morse and others, 1990, on garlic in oil',
  brazilNuts: 'Plants, Lima and others, 2019, on selenium in Brazil nuts',
  cassava: 'Food Standards Australia New Zealand, “Cassava and bamboo shoots”, 2017',
  chia: 'American Journal of Gastroenterology, Rawl and Browne, 2014, a case report on dry chia',
  cinnamon:
    'German Federal Institute for Risk Assessment, “Cassia cinnamon with high coumarin contents to be consumed in moderation”, 2012',
  dailyNeeds: 'US National Academies, recommended intakes, as reported by biology-pages.info',
  dailyValues: 'FDA, Daily Values for food labels, 2016, as reported by Netrition',
  dangerZone: 'USDA, “Keep Clear of the Danger Zone This Summer”, 2016, as reported by Foodmate',
  detoxCautions:
    'NIH National Center for Complementary and Integrative Health, cautions on cleanses, as reported by GANT News and The CHP Group',
  detoxDietitians:
    'British Dietetic Association, on detox diets, as reported by Parenting Without Tears',
  detoxEvidence:
    'NIH National Center for Complementary and Integrative Health, on detoxes and cleanses',
  detoxReview:
    'Journal of Human Nutrition and Dietetics, Klein and Kiat, 2015, as reported by a copy of their review',
  eatingDisorders: 'National Eating Disorders Association, on risk factors',
  energyNeeds: '“Dietary Guidelines for Americans 2015–2020”, as reported by Medical News Today',
  flax: 'Austrian Agency for Health and Food Safety, on cyanide compounds in flaxseed',
  flour: 'FDA, advice on raw flour, as reported by Westfair Online',
  foodKeeper: 'USDA, FoodKeeper storage times, 2018, as reported by a public copy of the data',
  grapefruit: 'FDA, on grapefruit juice and medicines, as reported by BeMedWise',
  iodineReview: 'PubMed Central, review of iodine and seaweed, PMC8077470',
  iodineSeaweed: 'Thyroid, Teas and others, 2004, on iodine in seaweeds',
  juice: 'FDA, press release on juice safety, 2012, as reported by Hispanic PR Wire',
  kidneyPotassium:
    'NIH, “Keep your kidneys healthy” and “Eat Right to Feel Right on Hemodialysis”, as reported by the MedQuAD archive',
  legumes: 'Food Safety Authority of Ireland, advice on raw legumes, 2024, as reported by Newstalk',
  lowBloodSugar: 'NIH, “Hypoglycemia”, as reported by the MedQuAD archive',
  mushrooms:
    'FDA, CDC and French food agencies, on raw mushrooms, as reported by NBC Washington and other news sites',
  oxalateBlend: 'Hindawi, case report on kidney failure after daily spinach drinks, 2022',
  oxalateJuice: 'American Journal of Medicine, case report on juicing and kidney damage, 2013',
  plantDiets: 'PubMed Central, systematic review of nutrients in plant-based diets, PMC8746448',
  potassiumMedicines:
    'Cleveland Clinic Journal of Medicine, Momoniat and others, on ACE inhibitors and angiotensin receptor blockers',
  produceChilling: 'CDC, leaflet on fruit and vegetable safety, as reported by Paperzz',
  produceWashing:
    'North Dakota State University Extension, on safe handling of fresh fruit and vegetables',
  rawDietNutrients: 'Nutrients, Abraham and others, 2022, a study of strict raw food eaters',
  rawDietWeight:
    'Annals of Nutrition and Metabolism, Koebnick and others, 1999, a study of long-term raw food eaters',
  seleniumLimit: 'EFSA Journal, 2023, on the upper limit for selenium',
  soaking: 'Michigan State University, on pathogens during the soaking and drying of walnuts',
  sprouts:
    'CDC and FDA, advice on raw sprouts, as reported by KSW Food Micro and Organic Authority',
  teeth: 'Caries Research, 1999, a study of tooth erosion in raw food eaters',
  usda: 'USDA, “National Nutrient Database for Standard Reference”, Release 28',
  warfarin: 'Nutrition Reviews, Johnson, 2005, on vitamin K and warfarin',
  waterExcess: 'BMJ Open, Rangan and others, 2021, on low blood sodium from excess water',
  waterIntake: 'Institute of Medicine, 2005, reference intakes for water',
  weightAdvice:
    'NIH, “Overweight and Obesity”, an older edition, as reported by the MedQuAD archive',
} as const;

export type SourceId = keyof typeof SOURCES;
