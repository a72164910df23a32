import functionsLock from '../../../functions/package-lock.json';
import functionsPackage from '../../../functions/package.json';
import rootLock from '../../../package-lock.json';

// `npm run functions:lock` regenerates the file under test.
const {'': lockedManifest, ...lockedPackages} = functionsLock.packages;

test("the functions' lock file has the dependencies of their package.json", () => {
    expect(lockedManifest.dependencies).toEqual(functionsPackage.dependencies);
});

test("the functions' lock file has the versions that the tests run with", () => {
    const differingPaths = Object.keys(lockedPackages).filter(
        path => lockedPackages[path].version !== rootLock.packages[path]?.version,
    );

    expect(differingPaths).toEqual([]);
});

test("the functions' lock file names no registry", () => {
    expect(Object.values(lockedPackages).filter(entry => 'resolved' in entry)).toEqual([]);
});
