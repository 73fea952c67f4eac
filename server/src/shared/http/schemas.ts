import { applyDecorators, Body, HttpCode, Query } from '@nestjs/common';
import { ApiBody, ApiQuery, ApiResponse, type ApiResponseSchemaHost } from '@nestjs/swagger';
import { LIMITS, TOO_MANY_PIECES } from '@pressleaf/core';
import { z } from 'zod';
import { ApiError } from '../errors';

type OpenApiSchema = ApiResponseSchemaHost['schema'];

export const openApiSchema = (schema: z.ZodType, io: 'input' | 'output'): OpenApiSchema =>
  z.toJSONSchema(schema, { target: 'openapi-3.0', io }) as OpenApiSchema;

/** zod describes every fault that it finds, which for the million that nested lists can hold takes minutes. */
const MAX_LIST_ENTRIES = 3 * LIMITS.pieces;

const isContainer = (value: unknown): value is Record<string, unknown> => typeof value === 'object' && value !== null;

function hasTooManyEntries(input: unknown): boolean {
  let entries = 0;
  const containers = [input].filter(isContainer);
  for (const container of containers) {
    if (Array.isArray(container) && (entries += container.length) > MAX_LIST_ENTRIES) return true;
    for (const key in container) {
      const value = container[key];
      if (isContainer(value)) containers.push(value);
    }
  }
  return false;
}

export function parseInput<Input>(schema: z.ZodType<Input>, value: unknown): Input {
  if (hasTooManyEntries(value)) throw new ApiError('too_large', `That is too much to take. ${TOO_MANY_PIECES}.`);
  const result = schema.safeParse(value ?? {});
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new ApiError('invalid_input', issue?.message ?? 'Invalid input', issue?.path.join('.') || undefined);
}

function input(source: typeof Body, schema: z.ZodType, descriptions: MethodDecorator[]): ParameterDecorator {
  const compiled = z.compile(schema);
  return (controller, method = '', index) => {
    source({ transform: (value: unknown) => parseInput(compiled, value) })(controller, method, index);
    applyDecorators(...descriptions)(controller, method, Object.getOwnPropertyDescriptor(controller, method));
  };
}

/** One schema both checks the input and describes it in OpenAPI. */
export const BodyOf = (schema: z.ZodType): ParameterDecorator =>
  input(Body, schema, [ApiBody({ schema: openApiSchema(schema, 'input') })]);

export function QueryOf(schema: z.ZodObject): ParameterDecorator {
  const { properties = {}, required = [] } = openApiSchema(schema, 'input');
  const fields = Object.entries(properties).map(([name, field]) =>
    ApiQuery({ name, schema: field, required: required.includes(name) }),
  );
  return input(Query, schema, fields);
}

export const Returns = (schema: z.ZodType, status = 200): MethodDecorator =>
  applyDecorators(HttpCode(status), ApiResponse({ status, schema: openApiSchema(schema, 'output') }));

export const ReturnsNothing = (): MethodDecorator => HttpCode(204);

export const ReturnsFile = (mediaType: string): MethodDecorator =>
  ApiResponse({ status: 200, content: { [mediaType]: {} } });
