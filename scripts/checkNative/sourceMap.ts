import {readFileSync} from 'node:fs';
import path from 'node:path';
import {PROJECT_DIRECTORY} from './constants';

interface SourceMap {
    sources: string[];
    sourcesContent: (string | null)[];
}

export interface ProjectModule {
    /** Relative to the project directory, with `/` as the separator. */
    relativePath: string;
    source: string;
}

/** Returns the bundled modules that belong to this project, omitting libraries and Metro's virtual modules. */
export function readProjectModules(sourceMapPath: string): ProjectModule[] {
    const {sources, sourcesContent}: SourceMap = JSON.parse(readFileSync(sourceMapPath, 'utf8'));

    return sources.flatMap((sourcePath, index) => {
        const pathSegments = path.relative(PROJECT_DIRECTORY, sourcePath).split(path.sep);
        if (!path.isAbsolute(sourcePath) || pathSegments.includes('node_modules')) {
            return [];
        }
        return {relativePath: pathSegments.join('/'), source: sourcesContent[index] ?? ''};
    });
}
