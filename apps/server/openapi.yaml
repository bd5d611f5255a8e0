openapi: 3.0.3
info:
  title: Tendero API
  version: 1.0.0
paths:
  /auth/login:
    post:
      operationId: auth_login_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/logout:
    post:
      operationId: auth_logout_create
      tags:
      - auth
      security:
      - memberToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/me:
    get:
      operationId: auth_me_retrieve
      tags:
      - auth
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: auth_me_partial_update
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileChangeRequest'
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/password:
    post:
      operationId: auth_password_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChangeRequest'
        required: true
      security:
      - memberToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/password-reset:
    post:
      operationId: auth_password_reset_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /business/invite-code:
    get:
      operationId: business_invite_code_retrieve
      tags:
      - business
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InviteCode'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: business_invite_code_create
      tags:
      - business
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InviteCode'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /categories:
    get:
      operationId: categories_list
      tags:
      - categories
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Category'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: categories_create
      tags:
      - categories
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CategoryInputRequest'
        required: true
      security:
      - memberToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Category'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /categories/{id}:
    patch:
      operationId: categories_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - categories
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedCategoryInputRequest'
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Category'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: categories_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - categories
      security:
      - memberToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /categories/reorder:
    post:
      operationId: categories_reorder_create
      tags:
      - categories
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CategoryOrderRequest'
        required: true
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Category'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /customers:
    get:
      operationId: customers_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: search
        schema:
          type: string
          maxLength: 200
      tags:
      - customers
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCustomerList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /customers/{id}:
    get:
      operationId: customers_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - customers
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CustomerDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /customers/names:
    get:
      operationId: customers_names_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: search
        schema:
          type: string
          maxLength: 200
      tags:
      - customers
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCustomerNameList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /customers/summary:
    get:
      operationId: customers_summary_retrieve
      tags:
      - customers
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CustomerSummary'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health:
    get:
      operationId: health_retrieve
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /live:
    get:
      operationId: live_retrieve
      description: WebSocket. Send the member token as a bearer header or in `token`.
        Any message gets a `pong`.
      parameters:
      - in: query
        name: token
        schema:
          type: string
      tags:
      - live
      responses:
        '101':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LiveEvent'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /members:
    get:
      operationId: members_list
      tags:
      - members
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Member'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: members_create
      tags:
      - members
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewMemberRequest'
        required: true
      security:
      - memberToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /members/{id}:
    get:
      operationId: members_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: members_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMemberChangeRequest'
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: members_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      security:
      - memberToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /orders:
    get:
      operationId: orders_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: customer_id
        schema:
          type: string
          format: uuid
      - in: query
        name: date_from
        schema:
          type: string
          format: date
      - in: query
        name: date_to
        schema:
          type: string
          format: date
      - in: query
        name: search
        schema:
          type: string
          maxLength: 200
      - in: query
        name: status
        schema:
          enum:
          - pending
          - in_transit
          - delivered
          - cancelled
          type: string
          minLength: 1
      tags:
      - orders
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOrderList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: orders_create
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SaleRequest'
        required: true
      security:
      - memberToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrderDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /orders/{id}:
    get:
      operationId: orders_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrderDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /orders/{id}/status:
    post:
      operationId: orders_status_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StatusChangeInputRequest'
        required: true
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrderDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /orders/summary:
    get:
      operationId: orders_summary_retrieve
      tags:
      - orders
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrderSummary'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /product-export:
    get:
      operationId: product_export_retrieve
      parameters:
      - in: query
        name: language
        schema:
          enum:
          - en
          - es
          type: string
          minLength: 1
      tags:
      - product-export
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /product-imports:
    post:
      operationId: product_imports_create
      tags:
      - product-imports
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ImportUploadRequest'
        required: true
      security:
      - memberToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportPreview'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /product-imports/{id}:
    get:
      operationId: product_imports_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - product-imports
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProductImport'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: product_imports_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - product-imports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedImportOptionsRequest'
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportPreview'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /product-imports/{id}/confirm:
    post:
      operationId: product_imports_confirm_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - product-imports
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProductImport'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /product-imports/{id}/problems:
    get:
      operationId: product_imports_problems_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - product-imports
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedImportProblemList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /products:
    get:
      operationId: products_list
      parameters:
      - in: query
        name: active
        schema:
          type: boolean
      - in: query
        name: barcode
        schema:
          type: string
          minLength: 1
          maxLength: 64
      - in: query
        name: category_id
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: search
        schema:
          type: string
          maxLength: 200
      - in: query
        name: stock_state
        schema:
          enum:
          - ok
          - low
          - out
          type: string
          minLength: 1
      tags:
      - products
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedProductList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: products_create
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      tags:
      - products
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProductInputRequest'
        required: true
      security:
      - memberToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Product'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /products/{id}:
    get:
      operationId: products_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - products
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Product'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: products_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - products
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProductInputRequest'
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Product'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: products_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - products
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProductDeletion'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /products/{id}/cover:
    post:
      operationId: products_cover_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - products
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PhotoPathRequest'
        required: true
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Product'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /products/{id}/photos:
    post:
      operationId: products_photos_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - products
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PhotoUploadRequest'
        required: true
      security:
      - memberToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Product'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: products_photos_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: path
        schema:
          type: string
          minLength: 1
          maxLength: 200
        required: true
      tags:
      - products
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Product'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /products/summary:
    get:
      operationId: products_summary_retrieve
      tags:
      - products
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProductSummary'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /promotions:
    get:
      operationId: promotions_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      tags:
      - promotions
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPromotionList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: promotions_create
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      tags:
      - promotions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewPromotionRequest'
        required: true
      security:
      - memberToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Promotion'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /promotions/audiences:
    get:
      operationId: promotions_audiences_retrieve
      tags:
      - promotions
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Audiences'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reports/below-cost:
    get:
      operationId: reports_below_cost_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      tags:
      - reports
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedBelowCostProductList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reports/exports:
    post:
      operationId: reports_exports_create
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewReportExportRequest'
      security:
      - memberToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportExport'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reports/exports/{id}:
    get:
      operationId: reports_exports_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reports
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportExport'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reports/exports/{id}/file:
    get:
      operationId: reports_exports_file_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reports
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reports/inventory:
    get:
      operationId: reports_inventory_retrieve
      tags:
      - reports
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InventoryReport'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reports/sales:
    get:
      operationId: reports_sales_retrieve
      parameters:
      - in: query
        name: date_from
        schema:
          type: string
          format: date
      - in: query
        name: date_to
        schema:
          type: string
          format: date
      tags:
      - reports
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SalesReport'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reports/top-products:
    get:
      operationId: reports_top_products_retrieve
      parameters:
      - in: query
        name: date_from
        schema:
          type: string
          format: date
      - in: query
        name: date_to
        schema:
          type: string
          format: date
      tags:
      - reports
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TopProducts'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /stock-alerts:
    get:
      operationId: stock_alerts_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      tags:
      - stock-alerts
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedStockAlertList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /stock-alerts/recent:
    get:
      operationId: stock_alerts_recent_retrieve
      parameters:
      - in: query
        name: since
        schema:
          type: string
          format: date-time
      tags:
      - stock-alerts
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecentStockAlerts'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /stock-movements:
    get:
      operationId: stock_movements_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: product_id
        schema:
          type: string
          format: uuid
      tags:
      - stock-movements
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedStockMovementList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: stock_movements_create
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      tags:
      - stock-movements
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StockAdjustmentRequest'
        required: true
      security:
      - memberToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StockMovement'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /storefront/categories:
    get:
      operationId: storefront_categories_list
      tags:
      - storefront
      security:
      - customerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/StorefrontCategory'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /storefront/join:
    post:
      operationId: storefront_join_create
      tags:
      - storefront
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JoinRequest'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CustomerSession'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /storefront/me:
    get:
      operationId: storefront_me_retrieve
      tags:
      - storefront
      security:
      - customerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CustomerProfile'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: storefront_me_partial_update
      tags:
      - storefront
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedCustomerProfileInputRequest'
      security:
      - customerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CustomerProfile'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /storefront/orders:
    get:
      operationId: storefront_orders_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      tags:
      - storefront
      security:
      - customerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedStorefrontOrderList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: storefront_orders_create
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      tags:
      - storefront
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewOrderRequest'
        required: true
      security:
      - customerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StorefrontOrder'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /storefront/products:
    get:
      operationId: storefront_products_list
      parameters:
      - in: query
        name: category_id
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: search
        schema:
          type: string
          maxLength: 200
      tags:
      - storefront
      security:
      - customerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedStorefrontProductList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    Audiences:
      type: object
      properties:
        recipient_count:
          type: integer
        cities:
          type: array
          items:
            $ref: '#/components/schemas/CityAudience'
        retry_after_seconds:
          type: integer
          description: Seconds until the caller may send again, or 0.
      required:
      - cities
      - recipient_count
      - retry_after_seconds
    BelowCostProduct:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        thumbnail_url:
          type: string
          nullable: true
        cost_price:
          type: string
        sale_price:
          type: string
      required:
      - cost_price
      - id
      - name
      - sale_price
      - thumbnail_url
    Business:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        currency:
          type: string
        country:
          type: string
        timezone:
          type: string
        utc_offset_minutes:
          type: integer
          readOnly: true
        created_at:
          type: string
          format: date-time
      required:
      - country
      - created_at
      - currency
      - id
      - name
      - timezone
      - utc_offset_minutes
    Category:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        sort:
          type: integer
        product_count:
          type: integer
      required:
      - id
      - name
      - product_count
      - sort
    CategoryInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
      required:
      - name
    CategoryOrderRequest:
      type: object
      properties:
        ids:
          type: array
          items:
            type: string
            format: uuid
      required:
      - ids
    Channel:
      enum:
      - storefront
      - staff
      - counter
      type: string
    CityAudience:
      type: object
      properties:
        city:
          type: string
        recipient_count:
          type: integer
      required:
      - city
      - recipient_count
    Customer:
      type: object
      properties:
        id:
          type: string
          format: uuid
        full_name:
          type: string
        city:
          type: string
        phone:
          type: string
          description: E.164, or empty.
        formatted_phone:
          type: string
        email:
          type: string
        national_id:
          type: string
        address:
          type: string
        joined_at:
          type: string
          format: date-time
      required:
      - address
      - city
      - email
      - formatted_phone
      - full_name
      - id
      - joined_at
      - national_id
      - phone
    CustomerContact:
      type: object
      properties:
        id:
          type: string
          format: uuid
        full_name:
          type: string
        city:
          type: string
        phone:
          type: string
          description: E.164, or empty.
        formatted_phone:
          type: string
        email:
          type: string
      required:
      - city
      - email
      - formatted_phone
      - full_name
      - id
      - phone
    CustomerDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        full_name:
          type: string
        city:
          type: string
        phone:
          type: string
          description: E.164, or empty.
        formatted_phone:
          type: string
        email:
          type: string
        national_id:
          type: string
        address:
          type: string
        joined_at:
          type: string
          format: date-time
        order_count:
          type: integer
        total_spent:
          type: string
      required:
      - address
      - city
      - email
      - formatted_phone
      - full_name
      - id
      - joined_at
      - national_id
      - order_count
      - phone
      - total_spent
    CustomerName:
      type: object
      properties:
        id:
          type: string
          format: uuid
        full_name:
          type: string
        city:
          type: string
      required:
      - city
      - full_name
      - id
    CustomerProfile:
      type: object
      properties:
        id:
          type: string
          format: uuid
        full_name:
          type: string
        city:
          type: string
        phone:
          type: string
          description: E.164, or empty.
        formatted_phone:
          type: string
        email:
          type: string
        national_id:
          type: string
        address:
          type: string
        joined_at:
          type: string
          format: date-time
        business:
          $ref: '#/components/schemas/StorefrontBusiness'
      required:
      - address
      - business
      - city
      - email
      - formatted_phone
      - full_name
      - id
      - joined_at
      - national_id
      - phone
    CustomerSession:
      type: object
      properties:
        token:
          type: string
        customer:
          $ref: '#/components/schemas/CustomerProfile'
      required:
      - customer
      - token
    CustomerSummary:
      type: object
      properties:
        customer_count:
          type: integer
      required:
      - customer_count
    DailySales:
      type: object
      properties:
        date:
          type: string
          format: date
        total:
          type: string
      required:
      - date
      - total
    DecimalMark:
      enum:
      - .
      - ','
      type: string
    Error:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        detail:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              $ref: '#/components/schemas/FieldError'
      required:
      - code
      - detail
    ErrorCode:
      enum:
      - invalid
      - parse_error
      - not_authenticated
      - authentication_failed
      - wrong_credentials
      - permission_denied
      - not_found
      - method_not_allowed
      - not_acceptable
      - unsupported_media_type
      - upgrade_required
      - payload_too_large
      - throttled
      - idempotency_key_reused
      - order_conflict
      - category_in_use
      - last_owner
      - job_conflict
      - server_error
      - service_unavailable
      type: string
    FailureReason:
      enum:
      - gateway_not_configured
      - gateway_refused
      - gateway_unreachable
      - gateway_malformed_reply
      - interrupted
      type: string
    FieldError:
      type: object
      properties:
        code:
          type: string
        detail:
          type: string
      required:
      - code
      - detail
    Health:
      type: object
      properties:
        database:
          type: boolean
        redis:
          type: boolean
      required:
      - database
      - redis
    ImportColumn:
      type: object
      properties:
        index:
          type: integer
        letter:
          type: string
        header:
          type: string
          description: Empty if the column has no header.
        sample_values:
          type: array
          items:
            type: string
      required:
      - header
      - index
      - letter
      - sample_values
    ImportCounts:
      type: object
      properties:
        new:
          type: integer
        changed:
          type: integer
        unchanged:
          type: integer
        skipped:
          type: integer
        error:
          type: integer
      required:
      - changed
      - error
      - new
      - skipped
      - unchanged
    ImportMapping:
      type: object
      description: The column index, or null, of each product field. `variant` is
        appended to the name.
      properties:
        id:
          type: integer
          minimum: 0
          nullable: true
        name:
          type: integer
          minimum: 0
          nullable: true
        variant:
          type: integer
          minimum: 0
          nullable: true
        category:
          type: integer
          minimum: 0
          nullable: true
        barcode:
          type: integer
          minimum: 0
          nullable: true
        cost_price:
          type: integer
          minimum: 0
          nullable: true
        sale_price:
          type: integer
          minimum: 0
          nullable: true
        stock:
          type: integer
          minimum: 0
          nullable: true
        low_stock_threshold:
          type: integer
          minimum: 0
          nullable: true
        active:
          type: integer
          minimum: 0
          nullable: true
      required:
      - active
      - barcode
      - category
      - cost_price
      - id
      - low_stock_threshold
      - name
      - sale_price
      - stock
      - variant
    ImportMappingChangeRequest:
      type: object
      description: An omitted field keeps its column.
      properties:
        id:
          type: integer
          minimum: 0
          nullable: true
        name:
          type: integer
          minimum: 0
          nullable: true
        variant:
          type: integer
          minimum: 0
          nullable: true
        category:
          type: integer
          minimum: 0
          nullable: true
        barcode:
          type: integer
          minimum: 0
          nullable: true
        cost_price:
          type: integer
          minimum: 0
          nullable: true
        sale_price:
          type: integer
          minimum: 0
          nullable: true
        stock:
          type: integer
          minimum: 0
          nullable: true
        low_stock_threshold:
          type: integer
          minimum: 0
          nullable: true
        active:
          type: integer
          minimum: 0
          nullable: true
    ImportPreview:
      type: object
      properties:
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/JobStatus'
        file_name:
          type: string
        counts:
          $ref: '#/components/schemas/ImportCounts'
        sheet_name:
          type: string
          nullable: true
          description: The one sheet that is read. Null for a .csv file.
        sheet_names:
          type: array
          items:
            type: string
          description: The sheets with content. If there are several, offer the choice.
        columns:
          type: array
          items:
            $ref: '#/components/schemas/ImportColumn'
        mapping:
          $ref: '#/components/schemas/ImportMapping'
        decimal_mark:
          nullable: true
          description: The member's answer.
          oneOf:
          - $ref: '#/components/schemas/DecimalMark'
          - $ref: '#/components/schemas/Null'
        number_question:
          allOf:
          - $ref: '#/components/schemas/NumberQuestion'
          nullable: true
          description: Blocks confirmation until decimal_mark is set to that of one
            of its readings.
        problems:
          type: array
          items:
            $ref: '#/components/schemas/ImportProblem'
          description: The first 50; the problems route lists them all.
        sample_rows:
          type: array
          items:
            $ref: '#/components/schemas/ImportSampleRow'
          description: Up to 5 new products, then up to 5 changed ones.
        new_category_names:
          type: array
          items:
            type: string
        ignored_stock_count:
          type: integer
          description: Existing products whose stock differs from the file's. An import
            sets only opening stock.
      required:
      - columns
      - counts
      - decimal_mark
      - file_name
      - id
      - ignored_stock_count
      - mapping
      - new_category_names
      - number_question
      - problems
      - sample_rows
      - sheet_name
      - sheet_names
      - status
    ImportProblem:
      type: object
      properties:
        row_number:
          type: integer
        cell:
          type: string
          nullable: true
          description: Such as "D7". Null if no single cell is the cause.
        value:
          type: string
        product_name:
          type: string
        problem_code:
          $ref: '#/components/schemas/ProblemCode'
        is_skipped:
          type: boolean
          description: True for a skipped row, false for a row in error.
      required:
      - cell
      - is_skipped
      - problem_code
      - product_name
      - row_number
      - value
    ImportSampleRow:
      type: object
      properties:
        row_number:
          type: integer
        old_values:
          allOf:
          - $ref: '#/components/schemas/ImportValues'
          nullable: true
          description: Null for a new product.
        new_values:
          $ref: '#/components/schemas/ImportValues'
      required:
      - new_values
      - old_values
      - row_number
    ImportUploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
          description: 'A .csv or .xlsx file of at most 10 MB (else 413). Error codes:
            empty, unsupported_file, malformed_csv, too_many_rows, too_many_columns,
            workbook_too_large.'
      required:
      - file
    ImportValues:
      type: object
      properties:
        name:
          type: string
        category:
          type: string
          description: The category's name, or empty.
        barcode:
          type: string
        cost_price:
          type: string
        sale_price:
          type: string
        stock:
          type: integer
        low_stock_threshold:
          type: integer
        active:
          type: boolean
      required:
      - active
      - barcode
      - category
      - cost_price
      - low_stock_threshold
      - name
      - sale_price
      - stock
    InventoryReport:
      type: object
      properties:
        cost_value:
          type: string
        sale_value:
          type: string
        margin:
          type: string
        margin_percent:
          type: number
          format: double
          nullable: true
          description: Null when sale_value is 0.
        zero_cost_count:
          type: integer
        below_cost_count:
          type: integer
      required:
      - below_cost_count
      - cost_value
      - margin
      - margin_percent
      - sale_value
      - zero_cost_count
    InviteCode:
      type: object
      properties:
        invite_code:
          type: string
      required:
      - invite_code
    JobStatus:
      enum:
      - draft
      - queued
      - completed
      - failed
      type: string
    JoinRequest:
      type: object
      properties:
        full_name:
          type: string
          minLength: 1
          maxLength: 120
        national_id:
          type: string
          maxLength: 40
        phone:
          type: string
          maxLength: 40
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        address:
          type: string
          maxLength: 300
        city:
          type: string
          maxLength: 80
        push_token:
          type: string
          nullable: true
          maxLength: 512
        invite_code:
          type: string
          minLength: 1
          maxLength: 40
      required:
      - full_name
      - invite_code
    Language:
      enum:
      - en
      - es
      type: string
    LiveEvent:
      oneOf:
      - $ref: '#/components/schemas/OrderEvent'
      - $ref: '#/components/schemas/ProductEvent'
      - $ref: '#/components/schemas/MemberEvent'
      - $ref: '#/components/schemas/SignalEvent'
    Member:
      type: object
      properties:
        id:
          type: string
          format: uuid
        business_id:
          type: string
          format: uuid
        auth_uid:
          type: string
          format: uuid
        email:
          type: string
        display_name:
          type: string
        role:
          $ref: '#/components/schemas/Role'
        permissions:
          type: array
          items:
            $ref: '#/components/schemas/Permission'
        active:
          type: boolean
      required:
      - active
      - auth_uid
      - business_id
      - display_name
      - email
      - id
      - permissions
      - role
    MemberEvent:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/MemberEventType'
        id:
          type: string
          format: uuid
        row:
          $ref: '#/components/schemas/Membership'
      required:
      - id
      - row
      - type
    MemberEventType:
      enum:
      - member.updated
      type: string
    Membership:
      type: object
      properties:
        id:
          type: string
          format: uuid
        business_id:
          type: string
          format: uuid
        auth_uid:
          type: string
          format: uuid
        email:
          type: string
        display_name:
          type: string
        role:
          $ref: '#/components/schemas/Role'
        permissions:
          type: array
          items:
            $ref: '#/components/schemas/Permission'
        active:
          type: boolean
        business:
          $ref: '#/components/schemas/Business'
        order_reminders_enabled:
          type: boolean
      required:
      - active
      - auth_uid
      - business
      - business_id
      - display_name
      - email
      - id
      - order_reminders_enabled
      - permissions
      - role
    NewMemberRequest:
      type: object
      properties:
        role:
          $ref: '#/components/schemas/Role'
        permissions:
          type: array
          items:
            $ref: '#/components/schemas/Permission'
          maxItems: 50
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
      - permissions
    NewOrderRequest:
      type: object
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/OrderLineRequest'
        notes:
          type: string
          maxLength: 500
        delivery_address:
          type: string
          maxLength: 400
      required:
      - items
    NewPromotionRequest:
      type: object
      properties:
        body:
          type: string
          minLength: 1
          maxLength: 160
        audience_city:
          type: string
          nullable: true
          minLength: 1
          maxLength: 80
      required:
      - body
    NewReportExportRequest:
      type: object
      description: '`date_to` defaults to today, and `date_from` to the first day
        of that month.'
      properties:
        date_from:
          type: string
          format: date
        date_to:
          type: string
          format: date
        language:
          $ref: '#/components/schemas/Language'
    'Null':
      enum:
      - null
    NumberQuestion:
      type: object
      properties:
        cell:
          type: string
        value:
          type: string
        product_name:
          type: string
        readings:
          type: array
          items:
            $ref: '#/components/schemas/NumberReading'
      required:
      - cell
      - product_name
      - readings
      - value
    NumberReading:
      type: object
      properties:
        decimal_mark:
          $ref: '#/components/schemas/DecimalMark'
        number:
          type: string
          description: With a decimal point and no grouping, such as "12.5" or "12500".
      required:
      - decimal_mark
      - number
    Order:
      type: object
      properties:
        id:
          type: string
          format: uuid
        number:
          type: integer
        customer_id:
          type: string
          format: uuid
          nullable: true
        customer_name:
          type: string
          nullable: true
        channel:
          $ref: '#/components/schemas/Channel'
        status:
          $ref: '#/components/schemas/OrderStatus'
        total:
          type: string
        item_count:
          type: integer
          description: Number of lines.
        created_at:
          type: string
          format: date-time
        updated_at:
          type: string
          format: date-time
      required:
      - channel
      - created_at
      - customer_id
      - customer_name
      - id
      - item_count
      - number
      - status
      - total
      - updated_at
    OrderDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        number:
          type: integer
        customer_id:
          type: string
          format: uuid
          nullable: true
        customer_name:
          type: string
          nullable: true
        channel:
          $ref: '#/components/schemas/Channel'
        status:
          $ref: '#/components/schemas/OrderStatus'
        total:
          type: string
        item_count:
          type: integer
          description: Number of lines.
        created_at:
          type: string
          format: date-time
        updated_at:
          type: string
          format: date-time
        customer:
          allOf:
          - $ref: '#/components/schemas/CustomerContact'
          nullable: true
        created_by_name:
          type: string
          nullable: true
        delivery_address:
          type: string
        notes:
          type: string
        items:
          type: array
          items:
            $ref: '#/components/schemas/OrderDetailItem'
          readOnly: true
        status_changes:
          type: array
          items:
            $ref: '#/components/schemas/OrderStatusChange'
          readOnly: true
      required:
      - channel
      - created_at
      - created_by_name
      - customer
      - customer_id
      - customer_name
      - delivery_address
      - id
      - item_count
      - items
      - notes
      - number
      - status
      - status_changes
      - total
      - updated_at
    OrderDetailItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
        product_id:
          type: string
          format: uuid
        name_snapshot:
          type: string
        unit_price:
          type: string
        qty:
          type: integer
        line_total:
          type: string
        thumbnail_url:
          type: string
          nullable: true
      required:
      - id
      - line_total
      - name_snapshot
      - product_id
      - qty
      - thumbnail_url
      - unit_price
    OrderEvent:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/OrderEventType'
        id:
          type: string
          format: uuid
        row:
          $ref: '#/components/schemas/Order'
      required:
      - id
      - row
      - type
    OrderEventType:
      enum:
      - order.created
      - order.updated
      type: string
    OrderItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
        product_id:
          type: string
          format: uuid
        name_snapshot:
          type: string
        unit_price:
          type: string
        qty:
          type: integer
        line_total:
          type: string
      required:
      - id
      - line_total
      - name_snapshot
      - product_id
      - qty
      - unit_price
    OrderLineRequest:
      type: object
      properties:
        product_id:
          type: string
          format: uuid
        qty:
          type: integer
          maximum: 10000
          minimum: 1
      required:
      - product_id
      - qty
    OrderStatus:
      enum:
      - pending
      - in_transit
      - delivered
      - cancelled
      type: string
    OrderStatusChange:
      type: object
      properties:
        from:
          $ref: '#/components/schemas/OrderStatus'
        id:
          type: string
          format: uuid
        to:
          $ref: '#/components/schemas/OrderStatus'
        member_id:
          type: string
          format: uuid
        member_name:
          type: string
        at:
          type: string
          format: date-time
      required:
      - at
      - from
      - id
      - member_id
      - member_name
      - to
    OrderSummary:
      type: object
      properties:
        pending_count:
          type: integer
        in_transit_count:
          type: integer
      required:
      - in_transit_count
      - pending_count
    Outcome:
      enum:
      - deleted
      - deactivated
      type: string
    PaginatedBelowCostProductList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/BelowCostProduct'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedCustomerList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Customer'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedCustomerNameList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/CustomerName'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedImportProblemList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ImportProblem'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedOrderList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Order'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedProductList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Product'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedPromotionList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Promotion'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedStockAlertList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/StockAlert'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedStockMovementList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/StockMovement'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedStorefrontOrderList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/StorefrontOrder'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedStorefrontProductList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/StorefrontProduct'
        next:
          type: string
          format: uri
          nullable: true
    PasswordChangeRequest:
      type: object
      properties:
        current_password:
          type: string
          minLength: 1
          maxLength: 256
        new_password:
          type: string
          minLength: 1
          maxLength: 256
      required:
      - current_password
      - new_password
    PasswordResetRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    PatchedCategoryInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
    PatchedCustomerProfileInputRequest:
      type: object
      properties:
        full_name:
          type: string
          minLength: 1
          maxLength: 120
        national_id:
          type: string
          maxLength: 40
        phone:
          type: string
          maxLength: 40
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        address:
          type: string
          maxLength: 300
        city:
          type: string
          maxLength: 80
        push_token:
          type: string
          nullable: true
          maxLength: 512
    PatchedImportOptionsRequest:
      type: object
      properties:
        mapping:
          $ref: '#/components/schemas/ImportMappingChangeRequest'
        decimal_mark:
          $ref: '#/components/schemas/DecimalMark'
        sheet_name:
          type: string
          minLength: 1
          description: Choosing another sheet resets mapping and decimal_mark.
          maxLength: 200
    PatchedMemberChangeRequest:
      type: object
      properties:
        role:
          $ref: '#/components/schemas/Role'
        permissions:
          type: array
          items:
            $ref: '#/components/schemas/Permission'
          maxItems: 50
    PatchedProductInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        category_id:
          type: string
          format: uuid
          nullable: true
        barcode:
          type: string
          maxLength: 64
        cost_price:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        sale_price:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        stock:
          type: integer
          maximum: 1000000000
          minimum: -1000000000
        low_stock_threshold:
          type: integer
          maximum: 9999
          minimum: 0
        active:
          type: boolean
    PatchedProfileChangeRequest:
      type: object
      properties:
        display_name:
          type: string
          minLength: 1
          maxLength: 80
        language:
          $ref: '#/components/schemas/Language'
        order_reminders_enabled:
          type: boolean
    Permission:
      enum:
      - catalog
      - stock
      - orders
      - customers
      - promotions
      - reports
      type: string
    Photo:
      type: object
      properties:
        path:
          type: string
        url:
          type: string
          description: Relative to the API's address.
        thumbnail_url:
          type: string
          description: Relative to the API's address.
      required:
      - path
      - thumbnail_url
      - url
    PhotoPathRequest:
      type: object
      properties:
        path:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - path
    PhotoUploadRequest:
      type: object
      properties:
        photo:
          type: string
          format: binary
      required:
      - photo
    PreviousPeriod:
      type: object
      properties:
        date_from:
          type: string
          format: date
        date_to:
          type: string
          format: date
        total_sales:
          type: string
        change_percent:
          type: number
          format: double
          nullable: true
          description: Null when that period had no sales.
      required:
      - change_percent
      - date_from
      - date_to
      - total_sales
    ProblemCode:
      enum:
      - missing_name
      - missing_price
      - text_too_long
      - invalid_number
      - ambiguous_number
      - negative_number
      - number_too_large
      - too_many_decimals
      - not_an_integer
      - invalid_boolean
      - invalid_id
      - rounded_barcode
      - formula_error
      - extra_cells
      - ambiguous_match
      - conflicting_rows
      - duplicate_row
      - no_product_data
      - variant_parent
      - above_header
      type: string
    Product:
      type: object
      description: Omits cost_price unless the context has `can_see_costs`.
      properties:
        id:
          type: string
          format: uuid
        category_id:
          type: string
          format: uuid
          nullable: true
        name:
          type: string
        barcode:
          type: string
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
        cost_price:
          type: string
          description: Absent without the catalog or reports permission.
        sale_price:
          type: string
        stock:
          type: integer
        low_stock_threshold:
          type: integer
        stock_state:
          $ref: '#/components/schemas/StockState'
        active:
          type: boolean
        alert_started_at:
          type: string
          format: date-time
          nullable: true
        updated_at:
          type: string
          format: date-time
      required:
      - active
      - alert_started_at
      - barcode
      - category_id
      - id
      - low_stock_threshold
      - name
      - photos
      - sale_price
      - stock
      - stock_state
      - updated_at
    ProductDeletion:
      type: object
      properties:
        outcome:
          $ref: '#/components/schemas/Outcome'
      required:
      - outcome
    ProductEvent:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/ProductEventType'
        id:
          type: string
          format: uuid
        row:
          $ref: '#/components/schemas/Product'
      required:
      - id
      - row
      - type
    ProductEventType:
      enum:
      - stock.changed
      type: string
    ProductImport:
      type: object
      properties:
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/JobStatus'
        file_name:
          type: string
        counts:
          $ref: '#/components/schemas/ImportCounts'
        progress_percent:
          type: integer
          readOnly: true
      required:
      - counts
      - file_name
      - id
      - progress_percent
      - status
    ProductInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        category_id:
          type: string
          format: uuid
          nullable: true
        barcode:
          type: string
          maxLength: 64
        cost_price:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        sale_price:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        stock:
          type: integer
          maximum: 1000000000
          minimum: -1000000000
        low_stock_threshold:
          type: integer
          maximum: 9999
          minimum: 0
        active:
          type: boolean
      required:
      - name
      - sale_price
    ProductSummary:
      type: object
      properties:
        active_count:
          type: integer
        inactive_count:
          type: integer
        low_count:
          type: integer
        out_count:
          type: integer
      required:
      - active_count
      - inactive_count
      - low_count
      - out_count
    Profile:
      type: object
      properties:
        member:
          allOf:
          - $ref: '#/components/schemas/Membership'
          nullable: true
      required:
      - member
    Promotion:
      type: object
      properties:
        id:
          type: string
          format: uuid
        body:
          type: string
        audience_city:
          type: string
          nullable: true
        sent_by:
          type: string
          format: uuid
        sent_at:
          type: string
          format: date-time
        recipients:
          type: integer
        delivered:
          type: integer
        status:
          $ref: '#/components/schemas/PromotionStatus'
        failure_reason:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/FailureReason'
          - $ref: '#/components/schemas/Null'
      required:
      - audience_city
      - body
      - delivered
      - failure_reason
      - id
      - recipients
      - sent_at
      - sent_by
      - status
    PromotionStatus:
      enum:
      - queued
      - sent
      - failed
      type: string
    RecentStockAlerts:
      type: object
      properties:
        next_since:
          type: string
          format: date-time
          description: The `since` of the next request, which may repeat an alert.
        product_count:
          type: integer
        latest_products:
          type: array
          items:
            $ref: '#/components/schemas/Product'
      required:
      - latest_products
      - next_since
      - product_count
    ReportExport:
      type: object
      properties:
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/JobStatus'
        progress_percent:
          type: integer
          readOnly: true
        file_name:
          type: string
      required:
      - file_name
      - id
      - progress_percent
      - status
    Role:
      enum:
      - owner
      - staff
      type: string
    SaleRequest:
      type: object
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/OrderLineRequest'
        notes:
          type: string
          maxLength: 500
        delivery_address:
          type: string
          maxLength: 400
        status:
          $ref: '#/components/schemas/SaleStatus'
        customer_id:
          type: string
          format: uuid
          nullable: true
      required:
      - items
    SaleStatus:
      enum:
      - delivered
      - pending
      type: string
    SalesReport:
      type: object
      properties:
        total_sales:
          type: string
        profit:
          type: string
        order_count:
          type: integer
        customer_count:
          type: integer
        product_count:
          type: integer
        daily_sales:
          type: array
          items:
            $ref: '#/components/schemas/DailySales'
        previous_period:
          $ref: '#/components/schemas/PreviousPeriod'
      required:
      - customer_count
      - daily_sales
      - order_count
      - previous_period
      - product_count
      - profit
      - total_sales
    Session:
      type: object
      properties:
        member:
          allOf:
          - $ref: '#/components/schemas/Membership'
          nullable: true
        token:
          type: string
        signed_in_at:
          type: string
          format: date-time
      required:
      - member
      - signed_in_at
      - token
    SignInRequest:
      type: object
      properties:
        email:
          type: string
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 256
        language:
          $ref: '#/components/schemas/Language'
      required:
      - email
      - password
    SignalEvent:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/SignalEventType'
      required:
      - type
    SignalEventType:
      enum:
      - catalog.changed
      - pong
      type: string
    StatusChangeInputRequest:
      type: object
      properties:
        expected_status:
          $ref: '#/components/schemas/OrderStatus'
        status:
          $ref: '#/components/schemas/OrderStatus'
      required:
      - expected_status
      - status
    StockAdjustmentRequest:
      type: object
      properties:
        product_id:
          type: string
          format: uuid
        delta:
          type: integer
          maximum: 1000000
          minimum: -1000000
        note:
          type: string
          maxLength: 200
      required:
      - delta
      - product_id
    StockAlert:
      type: object
      description: A product annotated with `sold_quantity`.
      properties:
        id:
          type: string
          format: uuid
        category_id:
          type: string
          format: uuid
          nullable: true
        name:
          type: string
        barcode:
          type: string
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
        cost_price:
          type: string
          description: Absent without the catalog or reports permission.
        sale_price:
          type: string
        stock:
          type: integer
        low_stock_threshold:
          type: integer
        stock_state:
          $ref: '#/components/schemas/StockState'
        active:
          type: boolean
        alert_started_at:
          type: string
          format: date-time
          nullable: true
        updated_at:
          type: string
          format: date-time
        daily_sales:
          type: number
          format: double
          readOnly: true
        days_left:
          type: integer
          nullable: true
          readOnly: true
        reorder_quantity:
          type: integer
          readOnly: true
      required:
      - active
      - alert_started_at
      - barcode
      - category_id
      - daily_sales
      - days_left
      - id
      - low_stock_threshold
      - name
      - photos
      - reorder_quantity
      - sale_price
      - stock
      - stock_state
      - updated_at
    StockMovement:
      type: object
      properties:
        id:
          type: string
          format: uuid
        product_id:
          type: string
          format: uuid
        delta:
          type: integer
        stock_after:
          type: integer
        reason:
          $ref: '#/components/schemas/StockMovementReason'
        note:
          type: string
        member_id:
          type: string
          format: uuid
          nullable: true
        member_name:
          type: string
          nullable: true
        order_id:
          type: string
          format: uuid
          nullable: true
        order_number:
          type: integer
          nullable: true
        created_at:
          type: string
          format: date-time
      required:
      - created_at
      - delta
      - id
      - member_id
      - member_name
      - note
      - order_id
      - order_number
      - product_id
      - reason
      - stock_after
    StockMovementReason:
      enum:
      - manual
      - order
      - cancel
      type: string
    StockState:
      enum:
      - ok
      - low
      - out
      type: string
    StorefrontBusiness:
      type: object
      properties:
        name:
          type: string
        currency:
          type: string
        country:
          type: string
      required:
      - country
      - currency
      - name
    StorefrontCategory:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
      required:
      - id
      - name
    StorefrontOrder:
      type: object
      properties:
        id:
          type: string
          format: uuid
        number:
          type: integer
        customer_id:
          type: string
          format: uuid
          nullable: true
        customer_name:
          type: string
          nullable: true
        channel:
          $ref: '#/components/schemas/Channel'
        status:
          $ref: '#/components/schemas/OrderStatus'
        total:
          type: string
        item_count:
          type: integer
          description: Number of lines.
        created_at:
          type: string
          format: date-time
        updated_at:
          type: string
          format: date-time
        delivery_address:
          type: string
        notes:
          type: string
        items:
          type: array
          items:
            $ref: '#/components/schemas/OrderItem'
      required:
      - channel
      - created_at
      - customer_id
      - customer_name
      - delivery_address
      - id
      - item_count
      - items
      - notes
      - number
      - status
      - total
      - updated_at
    StorefrontProduct:
      type: object
      properties:
        id:
          type: string
          format: uuid
        category_id:
          type: string
          format: uuid
          nullable: true
        name:
          type: string
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
        sale_price:
          type: string
        in_stock:
          type: boolean
          readOnly: true
      required:
      - category_id
      - id
      - in_stock
      - name
      - photos
      - sale_price
    TopProduct:
      type: object
      properties:
        product_id:
          type: string
          format: uuid
        name:
          type: string
        thumbnail_url:
          type: string
          nullable: true
        quantity:
          type: integer
        sales:
          type: string
        profit:
          type: string
      required:
      - name
      - product_id
      - profit
      - quantity
      - sales
      - thumbnail_url
    TopProducts:
      type: object
      properties:
        by_sales:
          type: array
          items:
            $ref: '#/components/schemas/TopProduct'
        by_profit:
          type: array
          items:
            $ref: '#/components/schemas/TopProduct'
      required:
      - by_profit
      - by_sales
  securitySchemes:
    customerToken:
      type: http
      scheme: bearer
    memberToken:
      type: http
      scheme: bearer
