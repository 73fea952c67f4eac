import {
  applyDecorators,
  createParamDecorator,
  HttpCode,
  Query,
  type ExecutionContext,
  type INestApplication,
} from '@nestjs/common';
import {
  ApiBody,
  ApiQuery,
  ApiResponse,
  DocumentBuilder,
  SwaggerModule,
  type ApiResponseSchemaHost,
} from '@nestjs/swagger';
import { apiErrorSchema } from '@pressleaf/core/api';
import type { Request } from 'express';
import { z } from 'zod';
import { parseInput, parseJson } from './input';

type OpenApiSchema = ApiResponseSchemaHost['schema'];

const openApiSchema = (schema: z.ZodType, io: 'input' | 'output'): OpenApiSchema =>
  z.toJSONSchema(schema, { target: 'openapi-3.0', io }) as OpenApiSchema;

function described(parameter: ParameterDecorator, descriptions: MethodDecorator[]): ParameterDecorator {
  return (controller, method = '', index) => {
    parameter(controller, method, index);
    applyDecorators(...descriptions)(controller, method, Object.getOwnPropertyDescriptor(controller, method));
  };
}

export const Takes = (schema: z.ZodType): MethodDecorator => ApiBody({ schema: openApiSchema(schema, 'input') });

/** For a route that checks the body itself. */
export const BodyBytes = createParamDecorator(
  (_data: unknown, context: ExecutionContext): Buffer =>
    context.switchToHttp().getRequest<Request>().body ?? Buffer.alloc(0),
);

/** One schema both checks the input and describes it in OpenAPI. */
export function BodyOf(schema: z.ZodType): ParameterDecorator {
  const compiled = z.compile(schema);
  return described(BodyBytes({ transform: (body: Buffer) => parseInput(compiled, parseJson(body)) }), [Takes(schema)]);
}

export function QueryOf(schema: z.ZodObject): ParameterDecorator {
  const { properties = {}, required = [] } = openApiSchema(schema, 'input');
  const fields = Object.entries(properties).map(([name, field]) =>
    ApiQuery({ name, schema: field, required: required.includes(name) }),
  );
  const compiled = z.compile(schema);
  return described(Query({ transform: (query: unknown) => parseInput(compiled, query) }), fields);
}

export const Returns = (schema: z.ZodType, status = 200): MethodDecorator =>
  applyDecorators(HttpCode(status), ApiResponse({ status, schema: openApiSchema(schema, 'output') }));

export const ReturnsNothing = (): MethodDecorator => HttpCode(204);

export const ReturnsFile = (mediaType: string): MethodDecorator =>
  ApiResponse({ status: 200, content: { [mediaType]: {} } });

export function serveOpenApi(app: INestApplication): void {
  const outline = new DocumentBuilder()
    .setTitle('Pressleaf API')
    .addBearerAuth({ type: 'http', bearerFormat: 'opaque' })
    .addSecurityRequirements('bearer')
    .addGlobalResponse({ status: 'default', description: 'An error', schema: openApiSchema(apiErrorSchema, 'output') })
    .build();
  SwaggerModule.setup('openapi', app, () => SwaggerModule.createDocument(app, outline), {
    ui: false,
    raw: ['json'],
    jsonDocumentUrl: 'openapi.json',
  });
}
