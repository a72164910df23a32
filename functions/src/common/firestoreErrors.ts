import {type GrpcStatus} from 'firebase-admin/firestore';

export function hasStatusCode(error: unknown, statusCode: GrpcStatus): boolean {
    return typeof error === 'object' && error !== null && 'code' in error && error.code === statusCode;
}
