export function RecipeScreen(): null {
    return null;
}
