import {createContext, use} from 'react';
import {type AppDependencies} from '../services/dependencies';

export const DependenciesContext = createContext<AppDependencies | null>(null);

export function useDependencies(): AppDependencies {
    const dependencies = use(DependenciesContext);
    if (dependencies === null) {
        throw new Error('useDependencies was called outside DependenciesContext');
    }
    return dependencies;
}
