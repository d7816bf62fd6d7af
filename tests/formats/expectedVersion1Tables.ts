import type { UserTables } from '@/database/userTables';

/**
 * The rows of both version 1 fixtures in the current schema. A migration changes these values and
 * leaves the fixtures as they are.
 */
export const EXPECTED_VERSION_1_TABLES: UserTables = {
  settings: [
    {
      id: 1,
      unit_system: 'standard',
      water_goal_glasses: 10,
      onboarded: 1,
      theme: 'system',
      last_backup_at: '2027-03-05T12:00:00.000Z',
    },
  ],
  cleanse: [
    {
      id: 'cleanse-1',
      sequence_number: 1,
      start_date: '2027-01-04',
      status: 'abandoned',
      created_at: '2027-01-04T08:00:00.000Z',
      ended_at: '2027-01-05T12:00:00.000Z',
      abandoned_date: '2027-01-05',
    },
    {
      id: 'cleanse-2',
      sequence_number: 2,
      start_date: '2027-03-04',
      status: 'active',
      created_at: '2027-03-01T08:00:00.000Z',
      ended_at: null,
      abandoned_date: null,
    },
  ],
  meal_entry: [
    {
      id: 'meal-1',
      cleanse_id: 'cleanse-2',
      date: '2027-03-04',
      slot: 'breakfast',
      recipe_id: 'kiwi-greens-smoothie',
      free_text: null,
      time: '08:00',
      eaten: 1,
    },
    {
      id: 'meal-2',
      cleanse_id: 'cleanse-2',
      date: '2027-03-04',
      slot: 'dinner',
      recipe_id: null,
      free_text: 'Jalapeño salad 🥑',
      time: '19:00',
      eaten: 0,
    },
  ],
  workout_entry: [
    {
      id: 'workout-1',
      sequence_number: 1,
      cleanse_id: 'cleanse-2',
      date: '2027-03-04',
      type: 'walk',
      minutes: 30,
      note: 'By the river',
    },
  ],
  water_log: [{ date: '2027-03-04', glasses: 6 }],
  weight_entry: [{ id: 'weight-1', date: '2027-03-04', weight_kg: 70, note: 'Before breakfast' }],
  check_in: [{ date: '2027-03-04', energy_level: 4, note: 'Slept well' }],
  favourite: [{ recipe_id: 'kiwi-greens-smoothie', created_at: '2027-03-04T09:00:00.000Z' }],
  fruit_facts_cache: [
    {
      fruit_key: 'banana',
      payload:
        '{"name":"Banana","family":"Musaceae","genus":"Musa","nutritions":{"calories":96,"fat":0.2,"sugar":17.2,"carbohydrates":22,"protein":1}}',
      fetched_at: '2027-03-04T09:00:00.000Z',
    },
  ],
  grocery_item: [
    {
      id: 'grocery-1',
      sequence_number: 1,
      name: 'banana',
      quantity: '3 + 2',
      aisle: 'produce',
      source_recipe_ids_json: '["kiwi-greens-smoothie"]',
      checked: 0,
      created_at: '2027-03-04T09:00:00.000Z',
    },
  ],
  planned_meal: [
    {
      cleanse_id: 'cleanse-1',
      day_number: 1,
      position: 0,
      slot: 'breakfast',
      recipe_id: 'kiwi-greens-smoothie',
      is_user_choice: 1,
    },
  ],
  food_preferences: [
    {
      id: 1,
      allergens_json: '["sesame"]',
      disliked_ingredient_ids_json: '["cucumber"]',
      equipment_ids_json: '["blender","food-processor"]',
      household_size: 2,
    },
  ],
  shopped_day: [
    { cleanse_id: 'cleanse-2', day_number: 1, servings_json: '{"kiwi-greens-smoothie":2}' },
  ],
  completed_preparation: [
    { date: '2027-03-04', recipe_id: 'kiwi-greens-smoothie', ingredient_id: 'banana' },
  ],
  reminder: [{ kind: 'water', is_enabled: 0, time: '15:30' }],
};
