export { CustomFoodScreen } from '../own-foods/custom-food-screen';
